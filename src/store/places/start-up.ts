export { loadPlaces as startPlaces } from "./places-store";
