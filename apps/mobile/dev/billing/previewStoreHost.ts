import type { StoreCommand, StoreHost } from './storeHost';

const STORAGE_KEY = 'xomnho.fakeStore';
const TITLE = 'Fake store';

function showCommandDialog(commands: StoreCommand[]): Promise<void> {
  const dialog = document.createElement('dialog');
  const status = document.createElement('p');
  dialog.ariaLabel = status.textContent = TITLE;
  dialog.style.cssText = 'display: grid; gap: 6px; font: 14px sans-serif';
  dialog.append(status);

  for (const { label, run } of [...commands, { label: 'Close', run: () => undefined }]) {
    const button = document.createElement('button');
    button.textContent = label;
    button.onclick = async () => {
      try {
        await run();
        dialog.close();
      } catch (error) {
        status.textContent = String(error);
      }
    };
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => (dialog.onclose = () => resolve(dialog.remove())));
}

/** Alt+B opens the commands. */
export const previewStoreHost: StoreHost = {
  platform: 'ios',
  loadState: () => Promise.resolve(localStorage.getItem(STORAGE_KEY)),
  saveState: state => Promise.resolve(localStorage.setItem(STORAGE_KEY, state)),
  registerCommands(commands) {
    // React Native's text inputs stop key events from bubbling.
    document.addEventListener(
      'keydown',
      event => void (event.altKey && event.code === 'KeyB' && showCommandDialog(commands)),
      { capture: true }
    );
  },
  showManagementPage: showCommandDialog,
};
