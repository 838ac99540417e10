import { GRADIENT } from '@/constants/colours';

const FILL = {
  position: 'absolute',
  inset: 0,
  background: `linear-gradient(to bottom right, ${GRADIENT.from}, ${GRADIENT.to})`,
} as const;

export const GradientFill = () => <div style={FILL} />;
