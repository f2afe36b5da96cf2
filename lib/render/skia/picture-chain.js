import {recordPicture} from './drawing';

const MERGED_PICTURE_COUNT = 4;

/** A drawing that grows at its end. It nests its parts, so that few pictures hold any number. */
export class PictureChain {
  constructor(Skia) {
    this.Skia = Skia;
    this.pictures = [];
    this.partCount = 0;
  }

  appendDrawing(draw) {
    this.pictures.push(recordPicture(this.Skia, draw));
    this.partCount += 1;
    for (
      let count = this.partCount;
      count % MERGED_PICTURE_COUNT === 0;
      count /= MERGED_PICTURE_COUNT
    ) {
      const parts = this.pictures.splice(-MERGED_PICTURE_COUNT);
      this.pictures.push(
        recordPicture(this.Skia, (canvas) =>
          parts.forEach((part) => canvas.drawPicture(part)),
        ),
      );
      parts.forEach((part) => part.dispose());
    }
  }

  drawTo(canvas) {
    this.pictures.forEach((picture) => canvas.drawPicture(picture));
  }

  dispose() {
    this.pictures.splice(0).forEach((picture) => picture.dispose());
  }
}
