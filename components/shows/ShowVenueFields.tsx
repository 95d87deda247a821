import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { VenueFieldGroup } from '@/components/venues/VenueFieldGroup';
import { useRecentVenues } from '@/hooks/useRecentVenues';
import type { ShowForm } from '@/hooks/useShowForm';
import { findVenue } from '@/lib/venues/identity';
import { formatLocation, getDistinctName } from '@/lib/venues/labels';
import { suggestVenues } from '@/lib/venues/usage';

import { OptionSheet } from './OptionSheet';

/** The venue of a show, which is typed, or filled from a suggestion or from the saved venues. */
export function ShowVenueFields({ form }: { form: ShowForm }): ReactNode {
  const venues = useRecentVenues();
  const typed = useWatch({ control: form.control, name: 'venue' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedId = findVenue(venues, typed)?.id ?? null;
  const hasVenues = venues.length > 0;

  function chooseVenue(id: string): void {
    const venue = venues.find((candidate) => candidate.id === id);
    if (!venue) return;
    const { name, city, region } = venue;
    form.setValue('venue', { name, city, region }, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <>
      <VenueFieldGroup
        form={form}
        nameTrailing={
          hasVenues && (
            <IconButton
              variant="plain"
              icon="chevron-down"
              label="Saved venues"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        suggestions={
          hasVenues && (
            <ChipGroup
              label="Recent venues"
              options={suggestVenues(venues, typed).map((venue) => ({
                value: venue.id,
                label: getDistinctName(venue, venues),
              }))}
              value={selectedId}
              onChange={chooseVenue}
            />
          )
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title="Saved venues"
          searchLabel="Search venues"
          options={venues.map((venue) => ({
            id: venue.id,
            label: venue.name,
            description: formatLocation(venue),
          }))}
          selectedId={selectedId}
          onSelect={chooseVenue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
