import { useState } from 'react';
import { areCamerasSimilar, type Camera } from '../../domain/mapProjection';

/**
 * Returns the camera to pass to the map. Every change discards the user's pan and zoom, so it
 * follows `fittedCamera` only while `isFollowing` is true, and ignores small movements.
 */
export function useMapCamera(fittedCamera: Camera | null, isFollowing: boolean): Camera | null {
  const [camera, setCamera] = useState(fittedCamera);
  if (!fittedCamera) return null;
  if (camera && (!isFollowing || areCamerasSimilar(camera, fittedCamera))) return camera;
  setCamera(fittedCamera);
  return fittedCamera;
}
