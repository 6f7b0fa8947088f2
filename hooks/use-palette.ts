import { useContext } from 'react';
import { PALETTES } from '@/constants/theme';
import { SchemeContext } from '@/context/scheme';

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => PALETTES[useScheme()];
