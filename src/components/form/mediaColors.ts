/** The colours that are drawn over video. They are the same in both themes. */
export const mediaColors = {
  backdrop: '#1B2A24',
  sky: '#4C6B5B',
  grass: '#5C8243',
  dirt: '#A97B50',
  outline: '#10200C',
  bone: '#8CF05A',
  joint: '#FFFFFF',
  trail: '#FFD23F',
  record: '#E5483C',
  scrim: 'rgba(10, 16, 12, 0.78)',
  dimming: 'rgba(10, 16, 12, 0.55)',
  onScrim: '#FFFFFF',
  paper: '#FFFDF8',
};
