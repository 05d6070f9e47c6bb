import type { Phone } from './phone';

/** On an import screen, picks a file of `dev/manifests` by name, or a CSV file with these lines. */
export async function chooseImportFile(phone: Phone, file: string | string[]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(phone.t('imports.chooseFile'));
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? `dev/manifests/${file}`
      : { name: 'manifest.csv', mimeType: 'text/csv', buffer: Buffer.from(file.join('\n')) },
  );
}

/** Opens a picker field or a setting row, whose accessible name is `label: value`. */
export function openPicker(phone: Phone, label: string) {
  return phone.page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();
}

export async function pickOption(phone: Phone, label: string, option: string | RegExp) {
  await openPicker(phone, label);
  await phone.chooseOption(option);
}

/** Fills the range form for 400 men's rooms of four beds. */
export async function fillRoomRange(phone: Phone) {
  const { t } = phone;
  await phone.fillField(t('admin.roomRange.lastFloor'), '10');
  await phone.fillField(t('admin.roomRange.lastRoom'), '40');
  await phone.fillField(t('admin.rooms.capacity'), '4');
  await phone.chooseOption(t('housing.roomGender.m'));
}

export async function confirmDeletion(phone: Phone) {
  await phone.pressButton(phone.t('common.delete'));
  await phone.getButton(phone.t('common.cancel')).waitFor();
  await phone.pressButton(phone.t('common.delete'));
}
