/** Metres. x is to the right of the image, y is up from the ground, and z is towards the camera. */
export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(from: Vector, offset: Vector, factor = 1): Vector {
  return [from[0] + offset[0] * factor, from[1] + offset[1] * factor, from[2] + offset[2] * factor];
}

export function subtractVectors(to: Vector, from: Vector): Vector {
  return addVectors(to, from, -1);
}

export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addVectors(from, subtractVectors(to, from), fraction);
}

export function normalizeVector(vector: Vector): Vector {
  return addVectors([0, 0, 0], vector, 1 / Math.hypot(...vector));
}

/** A yaw of 0° points at the camera and 90° to the right. A pitch of 90° points up. */
export function getDirection(yawDeg: number, pitchDeg = 0): Vector {
  const yaw = (yawDeg * Math.PI) / 180;
  const pitch = (pitchDeg * Math.PI) / 180;
  return [Math.sin(yaw) * Math.cos(pitch), Math.sin(pitch), Math.cos(yaw) * Math.cos(pitch)];
}

/** Returns the joint between two bones of `boneLength` that span `root` to `tip`, bent towards `pole`. */
export function solveMiddleJoint(
  root: Vector,
  tip: Vector,
  boneLength: number,
  pole: Vector,
): Vector {
  const span = subtractVectors(tip, root);
  const axis = normalizeVector(span);
  const poleAlongAxis = pole[0] * axis[0] + pole[1] * axis[1] + pole[2] * axis[2];
  const bendDirection = normalizeVector(addVectors(pole, axis, -poleAlongAxis));
  const bendDistance = Math.sqrt(Math.max(0, boneLength ** 2 - (Math.hypot(...span) / 2) ** 2));
  return addVectors(interpolateVectors(root, tip, 0.5), bendDirection, bendDistance);
}
