export { default as ChoiceSheet } from './ChoiceSheet';
export { default as Overlay } from './Overlay';
export { default as Sheet } from './Sheet';
