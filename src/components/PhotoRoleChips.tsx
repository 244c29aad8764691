import { View } from 'react-native';
import { PHOTO_ROLE_LABELS, PHOTO_ROLES, type PhotoRole } from '../domain/photo';
import { ChipGroup, FilterChip } from './FilterChip';
import { Typography } from './Typography';

interface PhotoRoleChipsProps {
  value: PhotoRole;
  onChange: (role: PhotoRole) => void;
}

export function PhotoRoleChips({ value, onChange }: PhotoRoleChipsProps) {
  return (
    <View className="gap-1">
      <Typography variant="overline" color="text-secondary">
        This is a
      </Typography>
      <ChipGroup role="radiogroup" aria-label="What the photo shows">
        {PHOTO_ROLES.map(role => (
          <FilterChip
            key={role}
            role="radio"
            label={PHOTO_ROLE_LABELS[role]}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
