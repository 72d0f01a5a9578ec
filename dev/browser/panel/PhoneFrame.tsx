import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Logo } from '../../../src/components/atoms/Logo';
import { CameraPicture } from './CameraPicture';
import { Device } from './Device';
import { LastEnvelope } from './LastEnvelope';
import { Logins } from './Logins';
import { Mail } from './Mail';
import './panel.css';

const queryClient = new QueryClient();

/** An iframe keeps the app's modals and window size inside the phone. */
export function PhoneFrame(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <div className="desk">
        <iframe title="Quillseal" src="?frame=off" allow="camera" />
        <aside>
          <h1>
            <Logo /> Quillseal dev panel
          </h1>
          <Logins />
          <Device />
          <CameraPicture />
          <Mail />
          <LastEnvelope />
        </aside>
      </div>
    </QueryClientProvider>
  );
}
