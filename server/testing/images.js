import sharp from "sharp";

/** A sharp pipeline for a plain image. */
export const plainImage = (width = 64, height = 48) =>
	sharp({ create: { width, height, channels: 3, background: "teal" }, limitInputPixels: false });

export const smallJpeg = await plainImage().jpeg().toBuffer();
