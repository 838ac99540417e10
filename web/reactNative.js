// react-native-web, plus two things that react-native-modal calls and it lacks.
export * from 'react-native-web';

export const InteractionManager = {
  createInteractionHandle: () => 0,
  clearInteractionHandle: () => {},
};

/** Escape stands in for Android's back button. An open dialog keeps the key to itself. */
export const BackHandler = {
  addEventListener(_, onBack) {
    const listener = ({ key, repeat }) => key === 'Escape' && !repeat && onBack();
    window.addEventListener('keydown', listener);
    return { remove: () => window.removeEventListener('keydown', listener) };
  },
};
