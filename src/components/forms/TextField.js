import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FONTS, RADIUS, SIZE, SPACE, TYPE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { IconButton } from '../Button.js';
import { Labelled } from './Labelled.js';

/** `button` is an icon button inside the field's right edge. */
export function TextField({ control, name, label, hint, fill, figure, button, ...props }) {
  const styles = useStyles();
  const [textHeight, setTextHeight] = useState(0);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} error={error?.message} hint={hint} fill={fill}>
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          onContentSizeChange={
            props.multiline && (({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height))
          }
          style={[styles.input, !props.multiline && styles.line]}
          contentStyle={[
            props.multiline && [styles.lines, { minHeight: Math.max(180, textHeight) }],
            figure && styles.figure,
            button && styles.beside,
          ]}
          {...props}
        />
        {button && (
          <View style={styles.button}>
            <IconButton {...button} />
          </View>
        )}
      </View>
    </Labelled>
  );
}

export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      button={{
        icon: shown ? 'eye-off-outline' : 'eye-outline',
        label: shown ? 'Hide it' : 'Show it',
        onPress: () => setShown(!shown),
      }}
      {...props}
    />
  );
}

const useStyles = themed((palette) => ({
  input: { backgroundColor: palette.card },
  outline: { borderRadius: RADIUS.tile },
  line: { height: SIZE.row },
  lines: { paddingTop: SPACE.md, paddingBottom: SPACE.md, lineHeight: 23 },
  figure: { fontFamily: FONTS.bold, fontSize: TYPE.figure.fontSize },
  beside: { paddingRight: SIZE.row },
  button: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, zIndex: 1 },
}));
