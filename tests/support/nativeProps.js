// Every prop, style keys included, that may reach a third-party native view. Read a prop's native setter on both
// platforms before adding it here: a setter that throws kills the app, and neither Jest nor a browser runs it.
import { StyleSheet } from "react-native";

const names = (...lists) => new Set(lists.join(" ").split(/\s+/));

// Yoga takes these, and no setter sees them.
const LAYOUT = "flex position left right top bottom width height minHeight flexDirection justifyContent alignItems";

// ScreenViewManager.kt and RNSScreen.mm. Ours are `stackPresentation` (Android throws on a name that it does not know)
// and `preventNativeDismiss` (iOS only). React Navigation and react-native-screens add the rest themselves.
const SCREEN = names(
  LAYOUT,
  "stackPresentation preventNativeDismiss",
  `screenId hasLargeHeader aria-hidden activityState collapsable pointerEvents gestureEnabled gestureResponseDistance
  replaceAnimation stackAnimation swipeDirection customAnimationOnSwipe fullScreenSwipeEnabled
  fullScreenSwipeShadowEnabled nativeBackButtonDismissalEnabled sheetAllowedDetents sheetLargestUndimmedDetent
  sheetLargestUndimmedDetentIndex sheetGrabberVisible sheetInitialDetent sheetInitialDetentIndex sheetCornerRadius
  sheetBackgroundEffect sheetElevation sheetExpandsWhenScrolledToEdge sheetShouldOverflowTopInset
  sheetDefaultResizeAnimationEnabled bottomScrollEdgeEffect leftScrollEdgeEffect rightScrollEdgeEffect
  topScrollEdgeEffect synchronousShadowStateUpdatesEnabled androidResetScreenShadowStateOnOrientationChangeEnabled
  iosOrientationInheritanceFixEnabled`,
);

// ScreenStackHeaderConfigViewManager.kt and RNSScreenStackHeaderConfig.mm. Ours is `hidden`.
const HEADER = names(
  LAYOUT,
  "hidden",
  `backButtonInCustomView backgroundColor backTitleVisible backTitleFontFamily color direction disableBackButtonMenu
  hideBackButton largeTitleFontFamily largeTitleFontWeight largeTitleHideShadow title titleColor titleFontFamily
  titleFontWeight topInsetEnabled disableTopInsetApplication translucent experimental_userInterfaceStyle
  userInterfaceStyle letterSpacing pointerEvents synchronousShadowStateUpdatesEnabled consumeTopInset consumeLeftInset
  consumeRightInset consumeBottomInset legacyTopInsetBehavior`,
);

// RenderableView.java and RNSVGFabricConversions.h. Ours are the size, `stroke` and `strokeWidth`; lucide adds the rest.
const STROKE = "fill stroke strokeWidth strokeLinecap strokeLinejoin propList";
const SVG = names(
  LAYOUT,
  STROKE,
  "xmlns className aria-hidden focusable bbWidth bbHeight minX minY vbWidth vbHeight align meetOrSlice",
  "backgroundColor borderWidth",
);

const CHECKED = {
  // ReactPickerManager.java. The two colour setters need the picker's own background, which React Native replaces
  // for any outline, border, corner or shadow.
  RNCAndroidDropdownPicker: names(
    LAYOUT,
    "items selected color backgroundColor dropdownIconColor accessibilityLabel testID",
  ),
  // RNCPickerComponentView.mm
  RNCPicker: names(LAYOUT, "items selectedIndex numberOfLines color fontSize accessibilityLabel testID"),
  // RNDateTimePickerComponentView.mm
  RNDateTimePicker: names("date mode displayIOS enabled accentColor themeVariant accessibilityLabel testID"),
  RNSScreen: SCREEN,
  RNSModalScreen: SCREEN,
  RNSScreenStackHeaderConfig: HEADER,
  RNSScreenStack: names(LAYOUT, "nativeContainerBackgroundColor"),
  RNSScreenContentWrapper: names(LAYOUT, "collapsable backgroundColor"),
  RNSScreenContainer: names(LAYOUT, "overflow"),
  RNSScreenNavigationContainer: names(LAYOUT, "overflow"),
  RNGestureHandlerRootView: names(LAYOUT),
  RNSVGSvgView: SVG,
  RNSVGSvgViewAndroid: SVG,
  RNSVGGroup: names(STROKE),
  RNSVGPath: names(STROKE, "d"),
  RNSVGCircle: names(STROKE, "cx cy r"),
  RNSVGLine: names(STROKE, "x1 y1 x2 y2"),
  RNSVGRect: names(STROKE, "x y width height rx"),
};

const BUILT_IN = /^(View|Text|TextInput|Modal|ActivityIndicator|RCT\w+|Android\w+)$/;

/** Each prop on a third-party native view under `root` that is outside the checked set. Event handlers have no setter. */
export function uncheckedProps(root) {
  return root
    .queryAll(({ type }) => !BUILT_IN.test(type))
    .flatMap(({ type, props: { style, children, ...props } }) =>
      Object.entries({ ...props, ...StyleSheet.flatten(style) })
        .filter(([name, value]) => value !== undefined && !/^on[A-Z]/.test(name) && !CHECKED[type]?.has(name))
        .map(([name]) => `${type}.${name}`),
    );
}
