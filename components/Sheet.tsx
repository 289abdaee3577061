import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { recordTap } from "@/hooks/useLastTap";
import ActionButton from "./ActionButton";
import DoubleTapShield from "./DoubleTapShield";
import ThemeScope from "./ThemeScope";
import Typography from "./Typography";

interface Props {
  title: string;
  /** A line under the title, which is read out when it changes. */
  detail?: string;
  /** Takes all the height that it can, so that narrowing a list does not move it. */
  tall?: boolean;
  onShow?: () => void;
  onClose: () => void;
  /** In place of a Done button that only closes. */
  action?: ReactNode;
  children: ReactNode;
}

export default function Sheet({ title, detail, tall = false, onShow, onClose, action, children }: Props) {
  useAnnouncement(detail ?? "");
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/70">
          <View onAccessibilityEscape={onClose} className="flex-1 flex-col-reverse">
            <View
              className={`w-full self-center rounded-t-[32px] border-2 border-b-0 border-white/10 bg-black web:max-w-[480px] ${tall ? "flex-1" : "shrink"}`}
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center justify-between p-4">
                <View className="shrink pl-1">
                  <Typography role="heading" variant="title">
                    {title}
                  </Typography>
                  {detail !== undefined && (
                    <Typography testID="sheet-detail" aria-live="polite" variant="small" color="dim">
                      {detail}
                    </Typography>
                  )}
                </View>
                {action ?? <ActionButton testID="sheet-done" label="Done" onPress={onClose} />}
              </View>
              {children}
            </View>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={(event) => {
                recordTap(event);
                onClose();
              }}
              className={tall ? "" : "grow"}
              style={{ height: top + 48 }}
            />
          </View>
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </ThemeScope>
    </Modal>
  );
}
