import { ENVELOPE_HEADER } from '../../../core/envelope';
import { createAxiosHttp } from '../../../src/platform/axiosHttp';
import type { HttpPort, NetworkPort } from '../../../src/services/ports';
import { panelLink } from '../panelLink';

const api = createAxiosHttp('/api');

const isSwitchedOff = (): boolean => panelLink.read('offline') === 'true';

function abridged(envelope = ''): string {
  return envelope.replace(/([\w+/]{24})[\w+/=]+/g, '$1…').replaceAll(',"', ',\n "');
}

export const http: HttpPort = {
  async send(request) {
    if (isSwitchedOff()) {
      throw new Error('The panel has switched the network off.');
    }
    const response = await api.send(request);
    const envelope = request.body ?? request.headers[ENVELOPE_HEADER];
    panelLink.write('sent', `${request.method} ${request.path}\n${abridged(envelope)}`);
    panelLink.write('received', `${response.status}\n${abridged(response.body)}`);
    return response;
  },
};

export const network: NetworkPort = {
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine && !isSwitchedOff());
    const stopWatchingPanel = panelLink.watch('offline', report);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    // As on the phone, a new subscriber soon hears the current state.
    const firstReport = setTimeout(report);
    return () => {
      clearTimeout(firstReport);
      stopWatchingPanel();
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
