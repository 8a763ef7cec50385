import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import type { PhraseFinding } from "@/src/domain/debrief/phraseSummary";
import { createThemedStyles } from "@/src/theme/theme";

/** The width of a space at the default text size. */
const WORD_GAP = 4;

const renderWords = (words: string[]) =>
  words.map((word, index) => <AppText key={index}>{word}</AppText>);

type Props = { phrase: PhraseFinding };

/** A phrase in its sentence, laid out word by word because nested text cannot have round corners. */
export const PhraseExcerpt = ({ phrase: { text, excerpt } }: Props) => {
  const { t } = useTranslation("debrief");
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const textBefore = t("openQuote") + excerpt.textBefore;
  const textAfter = excerpt.textAfter + t("closeQuote");
  const wordsBefore = textBefore.split(" ");
  const wordsAfter = textAfter.split(" ");

  return (
    <View
      accessible
      aria-label={textBefore + text + textAfter}
      style={[styles.sentence, { columnGap: WORD_GAP * fontScale }]}
    >
      {renderWords(wordsBefore.slice(0, -1))}
      {/* A quotation mark, elision or comma that touches the phrase stays on its line. */}
      <View style={styles.phrase}>
        <AppText>{wordsBefore.at(-1)}</AppText>
        <AppText weight="bold" color="caution" style={styles.highlight}>
          {text}
        </AppText>
        <AppText style={styles.suffix}>{wordsAfter[0]}</AppText>
      </View>
      {renderWords(wordsAfter.slice(1))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  sentence: { flexDirection: "row", flexWrap: "wrap", marginBottom: 2 },
  phrase: { flexDirection: "row", maxWidth: "100%" },
  highlight: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: 6,
    paddingHorizontal: 4,
    backgroundColor: colors.cautionTint,
  },
  suffix: { alignSelf: "flex-end" },
}));
