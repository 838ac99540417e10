export type Step = () => Promise<void>;

/** Starts the app afresh. `first` runs before anything opens, and again on "Try again". */
export type Relaunch = (first?: Step) => void;
