import sharp from "sharp";

/** Joins images side by side, `columnCount` to a row. */
export const writeContactSheet = async (
  imagePaths: string[],
  columnCount: number,
  outputPath: string,
) => {
  const join = {
    across: Math.min(columnCount, imagePaths.length),
    shim: 12,
    background: "#808080",
  };
  await (imagePaths.length === 1 ? sharp(imagePaths[0]) : sharp(imagePaths, { join })).toFile(
    outputPath,
  );
};
