import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Divider } from "@/src/components/ui/Divider";
import { useBottomPadding } from "@/src/components/ui/Screen";
import type { Session } from "@/src/domain/session";
import {
  groupSessionsByPeriod,
  type PeriodKind,
  type SessionGroup,
} from "@/src/domain/sessionPeriods";
import { useDependencies } from "@/src/hooks/useDependencies";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createThemedStyles, LAYOUT } from "@/src/theme/theme";

import { DeleteSessionSheet } from "./DeleteSessionSheet";
import { SessionRow } from "./SessionRow";
import { SwipeToDelete } from "./SwipeToDelete";

type ListItem = {
  session: Session;
  periodKind: PeriodKind;
  startsGroup: boolean;
  endsGroup: boolean;
};

const flattenGroup = ({ periodKind, sessions }: SessionGroup): ListItem[] =>
  sessions.map((session, index) => ({
    session,
    periodKind,
    startsGroup: index === 0,
    endsGroup: index === sessions.length - 1,
  }));

type Props = {
  sessions: Session[];
  header: ReactElement | null;
  footer: ReactElement | null;
  onEndReached: () => void;
};

/** A virtualized list in which the rows of each period look like one card. */
export const SessionList = ({ sessions, header, footer, onEndReached }: Props) => {
  const { t } = useTranslation("sessions");
  const { language } = useFormatters();
  const { clock } = useDependencies().services;
  const navigation = useNavigation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [swipedSessionId, setSwipedSessionId] = useState<string | null>(null);
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const monthFormat = useMemo(
    () => new Intl.DateTimeFormat(language, { month: "long", year: "numeric" }),
    [language],
  );
  const items = useMemo(
    () => groupSessionsByPeriod(sessions, clock.now()).flatMap(flattenGroup),
    [sessions, clock],
  );

  const renderItem = ({ item }: { item: ListItem }) => {
    const { session, periodKind, startsGroup, endsGroup } = item;
    const isSwiped = session.id === swipedSessionId;
    const handleOpenChange = (isOpen: boolean) => {
      if (isOpen) {
        setSwipedSessionId(session.id);
      } else {
        setSwipedSessionId((currentId) => (currentId === session.id ? null : currentId));
      }
    };
    const handlePress = () => {
      if (!isSwiped) {
        setSwipedSessionId(null);
        navigation.navigate("SessionDetail", { sessionId: session.id });
      }
    };
    const handleDelete = () => {
      setSwipedSessionId(null);
      setSessionToDelete(session);
    };

    return (
      <>
        {startsGroup && (
          <AppText role="heading" variant="caption" color="secondaryText" style={styles.heading}>
            {periodKind === "month"
              ? monthFormat.format(session.createdAt)
              : t(`periods.${periodKind}`)}
          </AppText>
        )}
        <View style={[styles.cell, startsGroup && styles.firstCell, endsGroup && styles.lastCell]}>
          {!startsGroup && <Divider />}
          <SwipeToDelete isOpen={isSwiped} onOpenChange={handleOpenChange} onDelete={handleDelete}>
            <SessionRow session={session} onPress={handlePress} onDelete={handleDelete} />
          </SwipeToDelete>
        </View>
      </>
    );
  };

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ session }) => session.id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScrollBeginDrag={() => setSwipedSessionId(null)}
        contentContainerStyle={{ paddingHorizontal: LAYOUT.margin, paddingTop: 4, paddingBottom }}
        testID="session-list"
      />
      {sessionToDelete && (
        <DeleteSessionSheet session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: 18, marginBottom: 10 },
  cell: { overflow: "hidden", backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: LAYOUT.radius, borderTopRightRadius: LAYOUT.radius },
  lastCell: { borderBottomLeftRadius: LAYOUT.radius, borderBottomRightRadius: LAYOUT.radius },
  footer: { paddingTop: LAYOUT.gap },
}));
