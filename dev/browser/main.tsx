import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { PhoneFrame } from './panel/PhoneFrame';
import { createBrowserPorts } from './ports';

const MIN_FRAMED_WIDTH = 820;

const framed =
  window.innerWidth >= MIN_FRAMED_WIDTH &&
  new URLSearchParams(window.location.search).get('frame') !== 'off';

createRoot(document.getElementById('root') as HTMLElement).render(
  framed ? <PhoneFrame /> : <App ports={createBrowserPorts()} />,
);
