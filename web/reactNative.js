// react-native-web, plus two things that react-native-modal calls and it lacks.
export * from 'react-native-web';

export const InteractionManager = {
  createInteractionHandle: () => 0,
  clearInteractionHandle: () => {},
};

export const BackHandler = { addEventListener: () => ({ remove: () => {} }) };
