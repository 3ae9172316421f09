/** Named groups of clauses. A side suffix on the preset applies to each clause's first word. */
export const PRESETS = new Map<string, string>(
  Object.entries({
    relaxedHand: createHandShape([14, 18, 8], [18, 8, 8, 8]),
    flatHand: createHandShape([0, 0, 0], [0, 0, 0, 0]),
    fist: createHandShape([88, 100, 60], [42, 12, 35, 50]),
    grip: createHandShape([55, 75, 45], [50, 10, 25, 40]),
    hookFist: createHandShape([0, 100, 75], [0, 0, 0, 0]),
    tabletop: createHandShape([85, 0, 0], [0, 0, 0, 0]),
    straightFist: createHandShape([88, 100, 0], [0, 0, 0, 0]),
    point: 'fist, indexMcpFlex ~0, indexPipFlex ~0, indexDipFlex ~0',
    pinch:
      'indexMcpFlex ~45, indexPipFlex ~50, indexDipFlex ~25, thumbAbd ~40, thumbTip on indexTip',
    handsOnHips: `shoulderExt ~25, shoulderAbd ~38, shoulderIR ~60, elbowFlex ~100, pronation ~60,
      wristExt ~20, relaxedHand, hand on waist`,
    handsBehindHead: `shoulderFlex ~0, shoulderAbd ~130, shoulderHorizAdd ~20, shoulderER ~100, elbowFlex ~125,
      supination ~70, palm on occiput`,
    handsBehindBack: `shoulderExt ~40, shoulderAbd ~15, shoulderIR ~95, elbowFlex ~85, pronation ~0,
      relaxedHand, handBack on lowBack`,
    armsCrossed: `arm free, shoulderFlex.L ~24, shoulderFlex.R ~33, shoulderAbd ~0, shoulderHorizAdd ~0,
      shoulderIR ~68, elbowFlex.L ~132, elbowFlex.R ~128, pronation ~0, wristFlex ~15, flatHand`,
    armsDown: `arm free, shoulderFlex ~0, shoulderAbd ~9, shoulderHorizAdd ~0, shoulderER ~0, elbowFlex ~8,
      pronation ~0, wristFlex ~0, radialDev ~0, relaxedHand`,
    tandem:
      'hipAdd ~6, foot.R on support front 13.5 left 11, foot.L on support behind 13.5 right 11',
  }),
);

function createHandShape(
  [mcp, pip, dip]: [mcp: number, pip: number, dip: number],
  [abduction, flexion, thumbMcp, thumbIp]: [
    abduction: number,
    flexion: number,
    mcp: number,
    ip: number,
  ],
): string {
  return `mcpFlex ~${mcp}, pipFlex ~${pip}, dipFlex ~${dip}, thumbAbd ~${abduction},
    thumbFlex ~${flexion}, thumbMcpFlex ~${thumbMcp}, thumbIpFlex ~${thumbIp}`;
}
