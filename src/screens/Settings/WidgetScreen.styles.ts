import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({ stepNumber: { minWidth: spacing.lg } });
