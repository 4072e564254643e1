export { EmptyView } from './feedback/EmptyView';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { ErrorView } from './feedback/ErrorView';
export { MissingRecordScreen } from './feedback/MissingRecordScreen';
export { Notice, PermissionNotice } from './feedback/Notice';
export { ProgressBar } from './feedback/ProgressBar';
export { SegmentedBar } from './feedback/SegmentedBar';
export { Skeleton } from './feedback/Skeleton';
export { SyncBanner } from './feedback/SyncBanner';

export { Chip, type Choice } from './forms/Chip';
export { ChipGroup } from './forms/ChipGroup';
export { ChipTabs } from './forms/ChipTabs';
export { DateTimeField } from './forms/DateTimeField';
export { FormAmountField, FormChipGroup, FormSwitchRow, FormTextField } from './forms/formBindings';
export { PickerField } from './forms/PickerField';
export { SegmentedControl } from './forms/SegmentedControl';
export { TextField } from './forms/TextField';
export { CheckboxRow } from './forms/ToggleRows';
export { useExitGuard, useUnsavedChangesGuard } from './forms/useUnsavedChangesGuard';

export { ActionFooter } from './layout/ActionFooter';
export { Backdrop } from './layout/Backdrop';
export { CreateButton } from './layout/CreateButton';
export { Screen, ScreenBannerContext, useScreenLayout } from './layout/Screen';
export { FormBody, ScrollBody } from './layout/ScrollBody';
export { SectionTitle } from './layout/SectionTitle';
export { SummaryCard, type SummaryFigure } from './layout/SummaryCard';
export { LargeTopBar, TopBar } from './layout/TopBar';
export { useRefreshControl } from './layout/useRefreshControl';

export { DetailParagraph, DetailRow } from './lists/DetailRow';
export { GroupedList, type ListSection } from './lists/GroupedList';
export { ListCell } from './lists/ListCell';
export { ListGroup } from './lists/ListGroup';
export { ListItem } from './lists/ListItem';
export { useExitDelay } from './lists/useExitDelay';

export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export { SheetRows } from './overlays/SheetBody';
export { showErrorToast, showToast, ToastHost } from './overlays/ToastHost';
export { useConfirmation } from './overlays/useConfirmation';

export { AppText } from './primitives/AppText';
export { Badge } from './primitives/Badge';
export { BrandMark } from './primitives/BrandMark';
export { Button, type LabeledAction } from './primitives/Button';
export { ButtonRow } from './primitives/ButtonRow';
export { Card } from './primitives/Card';
export { Avatar, IconCircle, TextCircle } from './primitives/Circles';
export { Divider } from './primitives/Divider';
export { EntranceAnimation } from './primitives/EntranceAnimation';
export { FittedText } from './primitives/FittedText';
export { Icon, type IconName } from './primitives/Icon';
export { IconButton } from './primitives/IconButton';
export { Touchable } from './primitives/Touchable';
