export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** How a photo lies in its stage. Points are measured from the stage's centre. */
export interface Pose extends Point {
  scale: number;
}

export const AT_REST: Pose = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 5;

const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Scales by `factor`, and moves the spot that was under `from` to `to`. */
export function moved(pose: Pose, from: Point, to: Point, factor: number): Pose {
  const scale = within(pose.scale * factor, 1, MOST_SCALE);
  const growth = scale / pose.scale;
  return { scale, x: to.x - (from.x - pose.x) * growth, y: to.y - (from.y - pose.y) * growth };
}

/** The nearest pose that does not drag an edge of the photo into the stage. */
export function confined({ scale, x, y }: Pose, photo: Size, stage: Size): Pose {
  const fit = Math.min(stage.width / photo.width, stage.height / photo.height) * scale;
  const slackX = Math.max(0, (photo.width * fit - stage.width) / 2);
  const slackY = Math.max(0, (photo.height * fit - stage.height) / 2);
  return { scale, x: within(x, -slackX, slackX), y: within(y, -slackY, slackY) };
}
