/** When to stop waiting. A card always shows its safety net. */
export const NETS = {
  back: 'Numb between your legs, both legs weak, or cannot pee? Call the emergency number.',
  neck: 'Weak arm, or newly unsteady? Get help the same day.',
  head: 'Sudden, severe headache? Call the emergency number.',
  chest: 'Tight or heavy chest, or short of breath? Call the emergency number.',
  nerve: 'Getting weak or more numb? Get help the same day.',
  joint: 'Hot, swollen joint? Get help the same day.',
  calf: 'One warm, swollen calf? Get help the same day.',
  weight: 'Cannot put weight on it? Get help the same day.',
};
