import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { getNameError, MAX_NAME_LENGTH, normalizeName, type Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { renamePlace } from '../../store/placesStore';
import { colors } from '../../styles/tokens';
import { styles } from './RenameDialog.styles';
import { TextField } from './TextField';

/** A tap outside does not close the dialog, so typed text is not lost by accident. */
export function RenameDialog({ place, onClose }: { place: Place; onClose: () => void }) {
  const { translate } = useLocalizer();
  const [text, setText] = useState(place.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = normalizeName(text);
  const error = getNameError(name);
  const showsError = error === 'tooLong' || (error !== null && hasSubmitted);

  function submitName() {
    setHasSubmitted(true);
    if (error) return;
    renamePlace(place.id, name);
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            <AppText role="heading" variant="title">
              {translate('places.renameTitle')}
            </AppText>
            <TextField
              label={translate('places.name')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitName}
              submitBehavior="submit"
              autoFocus
              selectTextOnFocus
              enterKeyHint="done"
              style={[styles.input, showsError && styles.invalidInput]}
            />
            {showsError && (
              <AppText role="alert" aria-live="polite" variant="caption" color={colors.level.poor}>
                {translate(`places.nameError.${error}`, { maxLength: MAX_NAME_LENGTH })}
              </AppText>
            )}
            <View style={styles.buttons}>
              <View style={styles.button}>
                <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
              </View>
              <View style={styles.button}>
                <Button label={translate('places.save')} onPress={submitName} />
              </View>
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
