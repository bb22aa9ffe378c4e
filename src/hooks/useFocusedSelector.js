import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const unchanged = () => true;

/** Like `useSelector`, but a screen out of sight catches up only when it comes back. */
export const useFocusedSelector = (selector) => useSelector(selector, useIsFocused() ? Object.is : unchanged);
