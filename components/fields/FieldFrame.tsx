import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const fieldBox = ({ error, focused }: { error?: string; focused?: boolean }) =>
  clsx(
    'min-h-[52px] flex-row items-center rounded-field border bg-surface',
    error ? 'border-danger' : focused ? 'border-brand' : 'border-rule',
  );

export function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="small" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
