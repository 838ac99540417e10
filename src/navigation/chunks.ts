// A browser fetches these after its first screen. The way to a warning never waits for them.
export const mapScreen = () =>
  import(/* webpackChunkName: "map" */ '@/screens/PainMapScreen');
export const laterScreens = () =>
  import(/* webpackChunkName: "later" */ '@/screens/later');
export const patternScreens = () =>
  import(/* webpackChunkName: "patterns" */ '@/screens/patterns');
export const planScreens = () => import(/* webpackChunkName: "plan" */ '@/screens/plan');
