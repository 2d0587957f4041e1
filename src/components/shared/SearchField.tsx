import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {
  createStyleHook,
  FONT_FAMILIES,
  RADII,
  SPACING,
  TYPOGRAPHY,
  useAppTheme,
} from '../../theme';
import {AppIcon} from './AppIcon';
import {AppIconButton} from './AppIconButton';

interface SearchFieldProps {
  /** The name that a screen reader announces. */
  label: string;
  placeholder: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  text,
  onChange,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <AppIcon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <AppIconButton
          icon="close-circle"
          color="onSurfaceVariant"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focusedField: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  // A line height moves the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
