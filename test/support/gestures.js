const STEPS = 12;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const between = ([from, to], step) => ({
  x: from.x + ((to.x - from.x) * step) / STEPS,
  y: from.y + ((to.y - from.y) * step) / STEPS,
});

const nextFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

/** Moves a finger along each `[from, to]`, all at once. Playwright itself only taps. */
export async function slide(page, ...strokes) {
  const screen = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step += 1) {
    const touchPoints = strokes.map((stroke, id) => ({ id, ...between(stroke, step) }));
    await screen.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    await nextFrame(page);
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragMouse(page, stroke) {
  for (let step = 0; step <= STEPS; step += 1) {
    const { x, y } = between(stroke, step);
    await page.mouse.move(x, y);
    if (step === 0) await page.mouse.down();
    await nextFrame(page);
  }
  await page.mouse.up();
}
