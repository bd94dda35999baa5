// Stand-ins for the camera, photo and permission modules.
export {};
