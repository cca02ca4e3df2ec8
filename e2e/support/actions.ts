// Screens under the top one stay mounted, so text queries are limited to what is visible.
export function getVisibleText(scope, text) {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Presses the first row or card whose text includes `text`. */
export function pressRow(scope, text) {
  return scope.getByRole('button', {name: text}).first().click();
}

export function selectOption(scope, name) {
  return scope.getByRole('radio', {name, exact: true}).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', {name, exact: true}).fill(text);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** The top sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export async function openDrawerItem(page, t, labelKey) {
  await pressButton(page, t('openMenu'));
  await page
    .getByRole('button', {name: new RegExp(`^${t(labelKey)}`)})
    .last()
    .click();
}

/** Presses the button that opens a photo or file picker, and picks `files` in it. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
