import { reloadAppAsync } from "expo";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FAKE_AI_COACH_BEHAVIORS, type FakeAiCoachBehavior } from "@/dev/fakes/fakeAiCoach";
import { FAKE_BILLING_BEHAVIORS, type FakeBillingBehavior } from "@/dev/fakes/fakeBilling";
import { storePreferences } from "@/dev/fakes/fakeServices";
import { insertSampleHistory } from "@/dev/samples/insertSampleHistory";
import { App } from "@/src/App";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { createI18n } from "@/src/i18n/createI18n";
import type { Services } from "@/src/services/services";

import { BehaviorPicker } from "./BehaviorPicker";
import type { HostedFakes } from "./hostedFakes";

const i18n = createI18n("en");

type Props = { services: Services & HostedFakes };

/** The app, with a tab on its left edge that opens the controls of the fakes. */
export const AppWithControls = ({ services }: Props) => {
  const [isOpen, setIsOpen] = useState(false);
  const [aiBehavior, setAiBehavior] = useState<FakeAiCoachBehavior>("succeed");
  const [billingBehavior, setBillingBehavior] = useState<FakeBillingBehavior>("succeed");

  useEffect(() => services.aiCoach.setBehavior(aiBehavior), [services, aiBehavior]);
  useEffect(() => services.billing.setBehavior(billingBehavior), [services, billingBehavior]);

  const addSampleSessions = async () => {
    await insertSampleHistory(services);
    await reloadAppAsync();
  };

  const resetFreeTier = async () => {
    await services.billing.deleteReceipt();
    await storePreferences(services, { usageWeek: null, aiAnalysesUsed: 0, liveCoachTalksUsed: 0 });
    await reloadAppAsync();
  };

  return (
    <SafeAreaProvider>
      <App services={services} />
      <Touchable
        aria-label="Development controls"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="wrench" size={9} color="secondaryText" />
      </Touchable>
      <I18nextProvider i18n={i18n}>
        <BottomSheet
          isVisible={isOpen}
          title="Development controls"
          onDismiss={() => setIsOpen(false)}
        >
          <BehaviorPicker
            title="AI coach"
            behaviors={FAKE_AI_COACH_BEHAVIORS}
            value={aiBehavior}
            onChange={setAiBehavior}
          />
          <BehaviorPicker
            title="Store"
            behaviors={FAKE_BILLING_BEHAVIORS}
            value={billingBehavior}
            onChange={setBillingBehavior}
          />
          <Button variant="neutral" label="Add sample sessions" onPress={addSampleSessions} />
          <Button variant="neutral" label="Reset the free tier" onPress={resetFreeTier} />
        </BottomSheet>
      </I18nextProvider>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    left: 0,
    top: "46%",
    width: 16,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
  },
});
