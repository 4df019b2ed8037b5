export { AppIcon } from './content/AppIcon';
export { AppText } from './content/AppText';
export { Banner } from './content/Banner';
export { Card } from './content/Card';
export { IconTile } from './content/IconTile';
export { ListRow } from './content/ListRow';
export { ProgressMeter } from './content/ProgressMeter';
export { SectionHeading } from './content/SectionHeading';
export { StatTile } from './content/StatTile';
export { SummaryPanel } from './content/SummaryPanel';
export { Tag } from './content/Tag';
export { ValueRow } from './content/ValueRow';

export { Button } from './controls/Button';
export { CheckboxRow, SwitchRow } from './controls/ChoiceRows';
export { FilterChips } from './controls/FilterChips';
export { FloatingAction } from './controls/FloatingAction';
export { IconAction } from './controls/IconAction';
export { QuantityStepper } from './controls/QuantityStepper';
export { SegmentedControl } from './controls/SegmentedControl';
export { Touchable } from './controls/Touchable';

export { BoundField } from './forms/BoundField';
export * from './forms/fieldRules';
export * from './forms/FormChoiceFields';
export { FormFields } from './forms/FormFields';
export * from './forms/FormNumberFields';
export * from './forms/FormTextFields';

export { BareInput } from './inputs/BareInput';
export { DateField } from './inputs/DateFields';
export { MoneyField } from './inputs/NumberFields';
export { PickerField } from './inputs/PickerField';
export { SearchField } from './inputs/SearchField';
export { SelectField } from './inputs/SelectField';
export { TextField } from './inputs/TextField';

export { AppTabBar } from './layout/AppTabBar';
export { DividerLine } from './layout/DividerLine';
export { FieldRow } from './layout/FieldRow';
export { HeaderTitle } from './layout/HeaderTitle';
export { Inline } from './layout/Inline';
export { SyncIndicatorContext } from './layout/layoutContexts';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { Stack } from './layout/Stack';
export { TwoPane } from './layout/TwoPane';

export { ActionMenu } from './overlays/ActionMenu';
export { BottomSheet } from './overlays/BottomSheet';
export { useConfirm, useToast } from './overlays/feedbackContexts';
export { FeedbackProvider } from './overlays/FeedbackProvider';
export { OptionSheet } from './overlays/OptionSheet';
export { PickerSheet } from './overlays/PickerSheet';
export { useConfirmDiscard } from './overlays/useConfirmDiscard';
export { useIsSheetOpen } from './overlays/useIsSheetOpen';

export { EmptyState } from './states/EmptyState';
export { LoadingState } from './states/LoadingState';
export * from './states/MessageStates';
export { QueryList } from './states/QueryList';
export { QueryView } from './states/QueryView';
