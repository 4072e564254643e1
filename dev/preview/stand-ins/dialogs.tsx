import { createRoot } from 'react-dom/client';
import type { Dialogs } from '../../../src/shared/device';
import { ThemeProvider } from '../../../src/shared/theme';
import { getColorScheme } from './appearance';
import { ConfirmationDialog } from './ConfirmationDialog';

export const dialogs: Dialogs = {
  async requestConfirmation(request) {
    // Modal renders into document.body, so the root's own container stays detached.
    const root = createRoot(document.createElement('div'));
    const isConfirmed = await new Promise<boolean>((resolve) => {
      root.render(
        <ThemeProvider colorScheme={getColorScheme()}>
          <ConfirmationDialog request={request} onClose={resolve} />
        </ThemeProvider>,
      );
    });
    root.unmount();
    return isConfirmed;
  },
};
