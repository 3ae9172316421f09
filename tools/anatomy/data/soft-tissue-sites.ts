import { defineLandmarks } from '../model/landmark';
import { getHandPoint } from './bones/hand';
import { trunk } from './envelopes';

/** Attachment sites that are not on bone. Each name is the camel case of the entries' term. */
export const softTissue = defineLandmarks(null, {
  ligamentumNuchae: [
    [0.15, 162, -6.6],
    [0.15, 157, -6],
    [0.15, 153, -6.6],
  ],
  lineaAlba: trunk.getCurve(-0.9, [126, 0], [117, 0], [108, 0], [100, 0], [92, 0]),
  thoracolumbarFascia: trunk.getCurve(-1.6, [114.5, 132], [108, 132]),
  centralTendon: [
    [0, 131.4, 3],
    [1.6, 131.8, 2.6],
    [2.6, 132, 1.6],
    [1.6, 131.8, 0.8],
    [0, 131.4, 0.6],
  ],
  anococcygealRaphe: [
    [0.5, 87.2, 0.6],
    [0.1, 86.6, -3.6],
  ],
  iliotibialBand: [
    [16.2, 90, -2.2],
    [16.5, 85, -2.6],
  ],
  annularLigament: [
    [26.6, 110.2, -1.6],
    [26.7, 110.2, -2.8],
  ],
  palmarAponeurosis: [getHandPoint(1.4, 7.4, 1.6), getHandPoint(-1.9, 7, 1.6)],
  flexorRetinaculum: [getHandPoint(0.6, 1.6, 1.7), getHandPoint(0.3, 2.9, 1.7)],
  flexorDigitorumProfundus: [getHandPoint(1.1, 5, 1), getHandPoint(-1.5, 4.7, 1)],
});
