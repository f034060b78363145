/** On an empty device, adds LB1 and returns to Home. */
export async function addFirstCraft(app) {
  await app.openHome();
  await app.pressControls('Add craft');
  await app.enterText('Name', 'LB1');
  await app.pressControls('Save');
}

/** On an empty device, adds LB1 and opens the form of a new defect named `title`. */
export async function startFirstDefect(app, title) {
  await addFirstCraft(app);
  await app.pressControls(/^LB1/, 'Add defect');
  await app.enterText('Title', title);
}

export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}
