import type { SystemServices } from '@/services/device/system';

import { createSystemStandIn } from '../../standIns/system';

const standIn = createSystemStandIn();

export const { setForeground } = standIn;

document.addEventListener('visibilitychange', () => setForeground(!document.hidden));

export const system: SystemServices = {
  ...standIn,
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  copyText: (text) => navigator.clipboard.writeText(text),
};
