/** Every number that guidance decides by. docs/guidance.md gives the rules in words. */

export const GPS = {
  worstAccuracyM: 50,
  usualAccuracyM: 10,
  driftS: 60,
  silenceS: 10,
  /** An older fix still moves the trip on, but nothing is said for it. */
  staleS: 3,
  /** A bad reading or two is not worth a sentence. */
  announceLossAfterS: 4,
  /** A fix is overdue after this long. Prompts then go by the last speed, for `coastS` at most. */
  overdueS: 1.5,
  coastS: 5,
  /** The signal often goes just before a tunnel's mouth, and takes a while to come back. */
  tunnelMarginM: 100,
  slowestInTunnelMps: 5,
} as const;

export const MOTION = {
  /** Below this, a heading is noise. */
  movingMps: 2,
  sureHeadingMps: 3,
  standingMps: 0.5,
  fastestMps: 55,
  usualAccelerationMps2: 1.5,
  mostAccelerationMps2: 5,
  /** Where a fix has no speed or heading, they are measured over this long, and longer at a crawl. */
  baselineS: 2,
  longestBaselineS: 5,
  measuredNoiseMps: 1,
  /** A fix this much further on than the speed allows is a spike, unless the next ones agree with it. */
  spikeM: 35,
  spikeS: 3,
} as const;

export const MATCHING = {
  windowBehindM: 40,
  windowAheadM: 50,
  longestWindowM: 10_000,
  /** What facing the opposite way costs, against metres of offset. */
  oppositeHeadingM: 60,
  /** What a metre away from the expected progress costs, and what one behind it costs on top. */
  jumpCost: 0.2,
  slipBackCost: 0.4,
  /** From this offset on, the other roads around the car are looked at. */
  doubtM: 12,
  nearbyRadiusM: 40,
  /** The car is on another road when that one fits better than the route by this much. */
  otherRoadMarginM: 22,
  /** Drift of this many times the accuracy can put the car on a road that parts from the route by less. */
  partingDeg: 12,
  worstDriftRatio: 3,
  /** A match is sure once this many fixes of a moving car have fitted it. */
  sureAfterFixes: 4,
  onRoadM: 15,
  onRoadDeg: 35,
} as const;

export const DEVIATION = {
  offM: 40,
  offS: 5,
  headingDeg: 45,
  parallelMovingS: 15,
  farOffM: 80,
  /** No drift at a red light goes this far. */
  beyondDriftM: 160,
  backwardsDeg: 135,
  sureBackwardsS: 3,
  /** Until the car is on a public road, it may wander this much further from the route than it began. */
  carParkM: 200,
} as const;

export const REROUTE = {
  /** A first turn sooner than this cannot be taken, so the route is planned from beyond it. */
  reactionS: 4,
  straightOnDeg: 35,
  pastJunctionM: 12,
  mostSkippedTurns: 2,
  retryAfterM: 100,
  retryAfterS: 5,
  bannerS: 1,
  /** "Rerouting" is said with the new route, or after this long, and not at all before a turn this near. */
  noticeAfterS: 0.8,
  urgentTurnS: 5,
} as const;

export const PROMPTS = {
  fastRoadKmh: 60,
  fastMarksM: [800, 300, 50],
  slowMarksM: [300, 50],
  /** With a fix each second, a prompt starts 2 to 3 s before its mark, inside the 4 s allowed. */
  leadS: 3,
  /** With no fix, the car may have begun to brake, so a prompt starts nearer to its mark. */
  coastingLeadS: 2,
  /** A prompt that cannot wait for the next fix still lets this much of a sentence finish. */
  longestWaitS: 2.5,
  /** Between a prompt that no mark asks for and the next one. */
  pauseS: 2,
  chainM: 100,
  chainS: 10,
  /** For the sake of its street name, a last prompt may go on this long after its maneuver. */
  runOnS: 3,
  corneringMps: 7,
  /** This close, the distance is left out. */
  nowM: 25,
  nowS: 6,
  /** A maneuver is behind once the car is this far past it. */
  passedM: 4,
  /** A car this far short of a mark that was told had been misplaced, and is told again. */
  misplacedM: 60,
  facingRouteDeg: 60,
  longStretchM: 2000,
  /** Around a longer arc, the driver is told when to leave the roundabout. */
  largeRoundaboutM: 120,
} as const;

export const ALERTS = {
  cameraM: 500,
  /** From here on, a camera takes the first silence, however short. */
  cameraLastChanceM: 150,
  /** Nearer than this, it is "ahead", with no distance. */
  cameraAheadM: 60,
  cameraLookUpS: 1,
  cameraHeadingDeg: 30,
  cameraOffsetM: 25,
  /** Positions are this rough, so another road must be nearer by more to own the camera. */
  cameraRoadMarginM: 5,
  tollBoothM: 500,
  speedBumpM: 100,
  speedBumpFromKmh: 45,
  /** Alerts of one kind that are this close together are told once. */
  sameAlertM: { camera: 60, tollBooth: 300, speedBump: 250 },
  tooLateM: { camera: 10, tollBooth: 30, speedBump: 30 },
} as const;

export const ARRIVAL = {
  radiusM: 30,
  /** With more of the route left, the destination is across a median or behind a wall. */
  routeLeftM: 50,
  atEndM: 5,
} as const;

export const TIMING = { segmentsPerFix: 40 } as const;
