interface ShareSheetContent {
  fileName: string;
  preview: HTMLElement;
  saveLabel: string;
  onSave: () => void;
}

const SHARE_SHEET_HTML = `
  <style>
    .share-sheet { width: min(900px, 100vw); max-width: none; height: 92vh; max-height: none; margin: auto auto 0;
      padding: 0; border: 0; border-radius: 24px 24px 0 0; display: flex; flex-direction: column;
      background: #d9dbe1; color: #0f172a; font: 600 15px Inter, system-ui, sans-serif; }
    .share-sheet::backdrop { background: #0f172a99; }
    .share-sheet div { display: flex; align-items: center; gap: 8px; padding: 12px 16px; background: #fff; }
    .share-sheet h2 { flex: 1; margin: 0; font: inherit; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
    .share-sheet button { min-height: 44px; padding: 0 14px; border: 0; border-radius: 14px; font: inherit;
      background: #f1f5f9; color: inherit; cursor: pointer; }
    .share-sheet button[name='save'] { background: #2563eb; color: #fff; }
    .share-sheet > :last-child { flex: 1; min-height: 0; width: 100%; border: 0; object-fit: contain; }
  </style>
  <div><h2></h2><button name="save"></button><button name="close">Close</button></div>`;

/** Stands in for the system share sheet, and like it resolves when dismissed. */
export function showShareSheet({ fileName, preview, saveLabel, onSave }: ShareSheetContent): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share';
  dialog.innerHTML = SHARE_SHEET_HTML;
  dialog.querySelector('h2')?.append(fileName);
  const [saveButton, closeButton] = Array.from(dialog.querySelectorAll('button'));
  saveButton?.append(saveLabel);
  saveButton?.addEventListener('click', onSave);
  closeButton?.addEventListener('click', () => dialog.close());
  dialog.append(preview);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
