import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import type { Session } from "@/src/domain/session";
import { countTitleCharacters, MAX_TITLE_LENGTH, validateTitle } from "@/src/domain/sessionTitle";
import { useRenameSession } from "@/src/hooks/sessionQueries";
import { createThemedStyles, LAYOUT, useColors } from "@/src/theme/theme";
import { FONTS, getMaxFontScale, TEXT_VARIANTS } from "@/src/theme/typography";

import { FieldError } from "./FieldError";

type Props = { session: Session; isVisible: boolean; onClose: () => void };

/** Only Save and Cancel discard the draft, so that a stray tap outside the sheet loses no text. */
export const RenameSheet = ({ session, isVisible, onClose }: Props) => {
  const { t } = useTranslation(["sessionDetail", "common"]);
  const colors = useColors();
  const styles = useStyles();
  const renaming = useRenameSession(session.id);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const title = draft ?? session.title;
  const titleError = validateTitle(title);
  // Clearing the field to type a new name is not yet a mistake.
  const visibleTitleError = titleError === "empty" && !wasSubmitted ? null : titleError;
  const error = visibleTitleError ?? (renaming.isError ? "failure" : null);

  const resetAndClose = () => {
    setDraft(null);
    setWasSubmitted(false);
    renaming.reset();
    onClose();
  };
  const submitTitle = () => {
    setWasSubmitted(true);
    if (titleError === null) {
      renaming.mutate(title, { onSuccess: resetAndClose });
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t("rename.title")}
      // With `autoFocus`, Android opens no keyboard, since the modal cannot take focus yet.
      onShow={() => inputRef.current?.focus()}
      onDismiss={onClose}
      testID="rename-sheet"
    >
      <View style={styles.field}>
        <View style={styles.labels}>
          <AppText variant="footnote" weight="semibold" color="secondaryText">
            {t("rename.fieldLabel")}
          </AppText>
          <AppText
            variant="footnote"
            color={titleError === "too-long" ? "danger" : "secondaryText"}
            isTabular
          >
            {countTitleCharacters(title)}/{MAX_TITLE_LENGTH}
          </AppText>
        </View>
        <TextInput
          ref={inputRef}
          aria-label={t("rename.fieldLabel")}
          value={title}
          onChangeText={setDraft}
          onSubmitEditing={submitTitle}
          submitBehavior="submit"
          enterKeyHint="done"
          selectTextOnFocus
          cursorColor={colors.accent}
          maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS.body.fontSize)}
          style={[styles.input, error !== null && styles.invalidInput]}
          testID="rename-input"
        />
        {error !== null && (
          <FieldError message={t(`rename.errors.${error}`, { maxLength: MAX_TITLE_LENGTH })} />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="neutral"
          label={t("common:cancel")}
          onPress={resetAndClose}
          style={styles.action}
        />
        <Button
          variant="accent"
          label={t("rename.save")}
          isBusy={renaming.isPending}
          onPress={submitTitle}
          style={styles.action}
          testID="rename-save"
        />
      </View>
    </BottomSheet>
  );
};

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  labels: { flexDirection: "row", justifyContent: "space-between" },
  input: {
    minHeight: LAYOUT.buttonHeight,
    paddingHorizontal: 14,
    borderRadius: LAYOUT.radius,
    borderWidth: 2,
    borderColor: colors.accent,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  invalidInput: { borderColor: colors.danger },
  // One row keeps Save above the keyboard on a small phone.
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: LAYOUT.gap, marginTop: 4 },
  action: { flexGrow: 1, minWidth: "45%" },
}));
