/** Angles are changes of direction: 0 is straight on, 90 a square turn, 180 the way back. */
export const ANGLES_DEG = {
  /** Two roads that part by less than this are one road, mapped twice. */
  overlap: 0.05,
  /** Up to here a road is dead ahead, even beside a fork. */
  deadAhead: 10,
  /** Up to here a driver would call it straight on. */
  straight: 20,
  /** Up to here it is a fork or a bend; beyond it, a turn. */
  veer: 40,
  slight: 50,
  /** A main road may bend this much past lesser roads, and a ramp join at it, without a word. */
  bend: 65,
  sharp: 140,
  reverse: 150,
  /** Two roads that part by less than this are a fork. */
  fork: 45,
  /** A path that starts this far from the car's heading starts by turning back. */
  turnBack: 120,
};

/** How much straighter than another road the route must be to go unmentioned, by that road's standing. */
export const OBVIOUS_MARGINS_DEG = { minor: -40, lesser: -8, lookalike: 12, equal: 22, main: 50 };

export const LENGTHS_M = {
  /** Less of a road than this, at either end of a route, is an accident of snapping. */
  stub: 5,
  /** A route that starts farther than this from the car does not start on its road. */
  otherRoad: 40,
  /** Two turns this close are one junction to the driver. */
  junction: 25,
  /** Streets no further out of line than this are seen to face each other. */
  jog: 13,
  /** How far into a fork the driver sees, and the side of the triangle where country roads meet. */
  corner: 45,
  /** The widest median that a U-turn crosses on an ordinary street. */
  median: 70,
  slipLane: 110,
  retorno: 400,
  /** A fork this close before a roundabout is its bypass lane. */
  roundaboutFlare: 40,
  /** A fork this close before a toll booth only chooses the booth. */
  tollPlaza: 300,
  /** After a ramp this long, the driver is told of the merge. */
  longRamp: 400,
  /** A name that lasts less than this is not the one on the street sign. */
  passingName: 30,
  /** How far before a turn the lane arrows may end, as when a divided road is crossed first. */
  laneLookBack: 45,
  /** Nearer a maneuver than this, it is too late to be told to change lanes. */
  laneAdvice: 100,
  /** Nearer the road's centre line than this, a destination has no side. */
  arrivalSide: 3,
  /** Farther from the road than this, the rest is on foot. */
  walk: 30,
  /** Longer routes are known by a road number, shorter ones by a name. */
  longRoute: 30_000,
};

/** From this speed on, a divided road is left by exits and joined by merging. */
export const HIGHWAY_KMH = 70;

/** Lanes are narrowed for a next maneuver that comes within this much driving. */
export const LANE_CHANGE_S = 15;
