<?xml version="1.0" encoding="utf-8"?>
<!-- The serial chips in radios and CAT cables. Android wants the numbers in decimal. -->
<resources>
    <usb-device vendor-id="4292" product-id="60000" /> <!-- 10c4:ea60 Silicon Labs CP2102 -->
    <usb-device vendor-id="4292" product-id="60016" /> <!-- 10c4:ea70 Silicon Labs CP2105 -->
    <usb-device vendor-id="1027" /> <!-- 0403 FTDI -->
    <usb-device vendor-id="1659" product-id="8963" /> <!-- 067b:2303 Prolific PL2303 -->
    <usb-device vendor-id="6790" /> <!-- 1a86 WCH CH340 and CH342 -->
    <usb-device vendor-id="3110" /> <!-- 0c26 Icom -->
</resources>
