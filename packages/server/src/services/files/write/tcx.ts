// Writes a course as TCX. Its schema fixes the order of elements and the length
// of names, and units refuse a file that breaks either.

import type { LatLng } from '@softpedal/shared';
import type { DeviceCue } from './cues';
import type { CoursePoint, DeviceCourse } from './deviceCourse';
import { cutTo, element } from './text';

const COURSE_NAME_LENGTH = 15;
const CUE_NAME_LENGTH = 10;

function parent(tag: string, children: string[]): string {
  return `<${tag}>${children.join('')}</${tag}>`;
}

function position(tag: string, { lat, lng }: LatLng): string {
  return parent(tag, [
    element('LatitudeDegrees', lat.toFixed(6)),
    element('LongitudeDegrees', lng.toFixed(6)),
  ]);
}

function lap({ seconds, first, last }: DeviceCourse): string {
  return parent('Lap', [
    element('TotalTimeSeconds', String(seconds)),
    element('DistanceMeters', last.alongM.toFixed(1)),
    position('BeginPosition', first),
    position('EndPosition', last),
    element('Intensity', 'Active'),
  ]);
}

function trackpoint(point: CoursePoint): string {
  return parent('Trackpoint', [
    element('Time', point.at.toISOString()),
    position('Position', point),
    element('AltitudeMeters', point.ele?.toFixed(1)),
    element('DistanceMeters', point.alongM.toFixed(1)),
  ]);
}

function coursePoint(cue: DeviceCue & CoursePoint): string {
  return parent('CoursePoint', [
    element('Name', cutTo(CUE_NAME_LENGTH, cue.label)),
    element('Time', cue.at.toISOString()),
    position('Position', cue),
    element('PointType', cue.icon),
    element('Notes', cue.text),
  ]);
}

export function toTcx(course: DeviceCourse): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">',
    '<Courses><Course>',
    element('Name', cutTo(COURSE_NAME_LENGTH, course.name)),
    lap(course),
    '<Track>',
    ...course.points.map(trackpoint),
    '</Track>',
    ...course.cues.map(coursePoint),
    '</Course></Courses>',
    '</TrainingCenterDatabase>\n',
  ].join('\n');
}
