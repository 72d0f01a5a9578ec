import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { encodeJpeg } from '../adapters/encodeJpeg';
import { panelLink } from '../panelLink';
import { useLinked } from '../useLinked';

export function CameraPicture(): ReactElement {
  const picture = useLinked('picture');
  const choose = useMutation({
    mutationFn: encodeJpeg,
    onSuccess: jpeg => panelLink.write('picture', jpeg),
  });
  return (
    <section>
      <h2>Camera</h2>
      {picture && (
        <div className="row">
          <img alt="What the camera sees" src={`data:image/jpeg;base64,${picture}`} />
          <button onClick={() => panelLink.write('picture', '')}>Remove picture</button>
        </div>
      )}
      <p>
        {choose.isError
          ? 'That file isn’t a picture. Choose a JPEG or PNG.'
          : 'No webcam? Choose a picture for the camera to see.'}
      </p>
      <input
        type="file"
        accept="image/*"
        aria-label="Camera picture"
        onChange={({ target }) => target.files?.[0] && choose.mutate(target.files[0])}
      />
    </section>
  );
}
