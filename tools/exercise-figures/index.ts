export { findDuplicatePoses } from './duplicate-poses';
export { renderExercisePictures } from './picture-cache';
export { findPoseErrors } from './pose-errors';
