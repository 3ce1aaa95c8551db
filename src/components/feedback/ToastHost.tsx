import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  ToastContext,
  type ShowToast,
  type ToastRequest,
} from '../../hooks/useFeedback';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { createStyleHook } from '../../theme/colorScheme';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/metrics';
import { Touchable } from '../core/Touchable';
import { Typography } from '../core/Typography';

const TOAST_DURATION_MS = 5000;

interface ToastEntry extends ToastRequest {
  id: number;
}

/** Android lets the user extend the time to act on a temporary message. */
function useToastDuration(): number {
  const [durationMs, setDurationMs] = useState(TOAST_DURATION_MS);
  useEffect(() => {
    if (Platform.OS === 'android') {
      AccessibilityInfo.getRecommendedTimeoutMillis(TOAST_DURATION_MS).then(
        setDurationMs,
      );
    }
  }, []);
  return durationMs;
}

function ToastView({
  toast,
  onClose,
}: {
  toast: ToastEntry;
  onClose(toast: ToastEntry): void;
}): ReactNode {
  const styles = useStyles();
  const wasActionPressed = useRef(false);
  const { message, action } = toast;
  const durationMs = useToastDuration();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => onClose(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast, onClose, durationMs]);

  useEffect(
    () => () => {
      if (!wasActionPressed.current) {
        toast.onExpire?.();
      }
    },
    [toast],
  );

  function pressAction(): void {
    wasActionPressed.current = true;
    action?.onPress();
    onClose(toast);
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.normal)}
      exiting={FadeOut.duration(DURATIONS_MS.fast)}
      style={styles.toast}
    >
      <Typography numberOfLines={3} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={pressAction}
          style={styles.action}
        >
          <Typography variant="rowTitle" color="accentText">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** A new toast replaces the others, except that an unrelated one does not cut an Undo short. */
function addToast(toasts: ToastEntry[], newToast: ToastEntry): ToastEntry[] {
  const keptToasts = newToast.onExpire
    ? []
    : toasts.filter(toast => toast.onExpire);
  return [newToast, ...keptToasts];
}

/** Provides useShowToast, and renders the toasts above the tab bar. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { sidePadding, tabBarClearance } = useLayoutMetrics();
  const [toasts, setToasts] = useState<ToastEntry[]>([]);
  const toastCount = useRef(0);

  const showToast = useCallback<ShowToast>(request => {
    toastCount.current += 1;
    const newToast = { ...request, id: toastCount.current };
    setToasts(currentToasts => addToast(currentToasts, newToast));
  }, []);

  const closeToast = useCallback((closedToast: ToastEntry) => {
    setToasts(currentToasts =>
      currentToasts.filter(toast => toast !== closedToast),
    );
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        style={[
          hostStyles.host,
          { left: sidePadding, right: sidePadding, bottom: tabBarClearance },
        ]}
      >
        {toasts.map(toast => (
          <ToastView key={toast.id} toast={toast} onClose={closeToast} />
        ))}
      </View>
    </ToastContext>
  );
}

const hostStyles = StyleSheet.create({
  host: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
});

const useStyles = createStyleHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADII.option,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
