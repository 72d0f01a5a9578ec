import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import type { TestSettings } from '../../../core/contract';
import { requiredChecks } from '../../../core/rules/checks';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Row';

const CHIPS = {
  camera: { icon: Camera, label: 'Camera' },
  proctor: { icon: KeyRound, label: 'Proctor' },
  face: { icon: ScanFace, label: 'Face check' },
};

export function CheckChips({ test }: { test: TestSettings }): ReactNode {
  const checks = requiredChecks(test);
  return (
    checks.length > 0 && (
      <Row wraps>
        {checks.map(check => (
          <Chip key={check} tone="note" {...CHIPS[check]} />
        ))}
      </Row>
    )
  );
}
