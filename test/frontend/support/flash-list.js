import { FlatList } from 'react-native';

export class FlashList extends FlatList {
  scrollToTop() {
    this.scrollToOffset({ offset: 0, animated: false });
  }
}

export const useFlashListContext = jest.fn(() => ({ getRef: () => null }));
