export { default as ChoiceSheet } from './ChoiceSheet';
export { default as Dialog } from './Dialog';
export { default as Overlay } from './Overlay';
export { default as Sheet } from './Sheet';
export { default as Toast } from './Toast';
