import type { SystemService } from '../../../src/shared/device';
import { createSystemService as createExpoSystemService } from '../../../src/shared/device/expo/systemService';
import { getLanguage } from '../../../src/shared/i18n';
import { PREVIEW_MESSAGES } from '../messages';
import { setAppearance } from './appearance';
import { dialogs } from './dialogs';

/** A page cannot open the browser's settings, so this explains where they are. */
async function openSettings(): Promise<void> {
  const request = { ...PREVIEW_MESSAGES[getLanguage()].siteSettings, isDestructive: false };
  if (await dialogs.requestConfirmation(request)) {
    window.location.reload();
  }
}

export function createSystemService(): SystemService {
  return { ...createExpoSystemService(), openSettings, setAppearance };
}
