import { UNKNOWN_LOCATION, type DisplayedLocation } from '../components/location/displayedLocation';
import {
  selectIsPartnerLocationLoaded,
  selectPartnerLocation,
} from '../store/partnerLocation/selectors';
import { useAppSelector } from './useAppStore';

export function usePartnerLocation(): DisplayedLocation {
  return useAppSelector((state) =>
    selectIsPartnerLocationLoaded(state) ? selectPartnerLocation(state) : UNKNOWN_LOCATION,
  );
}
