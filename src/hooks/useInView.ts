import { useIsFocused } from '@react-navigation/native';

/** Options for a query: out of view, its screen reads nothing and keeps its data. */
export const useInView = () => ({ skip: !useIsFocused() });
