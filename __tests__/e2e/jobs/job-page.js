import {DecklePage} from '../support/deckle';

const FIT_MARGIN = 20;
const SCREENSHOT_DELAY_MS = 2500;

/** Adds input in page fractions, by pen on a tablet and by finger on a phone, and screenshots. */
export class JobPage extends DecklePage {
  constructor({page, pointer}, testInfo) {
    super(page, pointer);
    this.projectName = testInfo.project.name;
    this.isTablet = this.projectName.startsWith('tablet');
    this.spreadAspectRatio = 1;
  }

  /** Drags through `[x, y]` fractions of the fitted spread. One position is a tap. */
  async dragOnSpread(...positions) {
    const canvas = await this.page.getByTestId('canvas').boundingBox();
    const height = Math.min(
      canvas.height - 2 * FIT_MARGIN,
      (canvas.width - 2 * FIT_MARGIN) / this.spreadAspectRatio,
    );
    const points = positions.map(([x, y]) => ({
      x:
        canvas.x +
        canvas.width / 2 +
        (x - 0.5) * height * this.spreadAspectRatio,
      y: canvas.y + canvas.height / 2 + (y - 0.5) * height,
    }));
    if (this.isTablet)
      await this.pointer.dragPen(
        ...points.map((point) => ({...point, force: 0.9})),
      );
    else await this.pointer.dragFinger(...points);
  }

  /** Runs `steps` with the Layers or Properties panel shown. A tablet always shows both. */
  async usePanel(name, steps) {
    if (!this.isTablet) await this.pressButton(name);
    await steps();
    if (!this.isTablet) await this.pressButton('Close');
  }

  /** Types a headline at a position of the spread. */
  async addHeadline({text, position, font, size, color}) {
    await this.pressButton('Text');
    await this.dragOnSpread(position);
    await this.typeStoryText(text);
    await this.chooseMenuItem('Edit text', 'Select all');
    await this.pressButton('Format text');
    await this.pressButton('Font');
    await this.page.getByLabel(font).first().click();
    await this.fillField('Size', size);
    await this.chooseColor('Text color', color);
    await this.pressButton('Close');
    await this.pressButton('Finish typing');
  }

  /** Writes output/jobs/<project>-<name>.png, after the canvas has had time to sharpen. */
  async saveScreenshot(name) {
    await this.page.waitForTimeout(SCREENSHOT_DELAY_MS);
    await this.page.screenshot({
      path: `output/jobs/${this.projectName}-${name}.png`,
    });
  }
}
