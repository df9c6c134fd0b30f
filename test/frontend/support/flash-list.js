import { FlatList } from 'react-native';

export class FlashList extends FlatList {
  scrollToTop() {
    this.scrollToOffset({ offset: 0, animated: false });
  }
}
