<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Homeport</string>
    <string name="connection_channel">Listening for alerts</string>
    <string name="connection_title">Listening for your circle\'s alerts</string>
    <string name="widget_circle">Circle</string>
    <string name="widget_circle_description">See how recently each person shared their location.</string>
    <string name="widget_circle_blank">Open Homeport to see your circle.</string>
    <string name="widget_circle_alone">Invite your family</string>
    <string name="widget_circle_more">+%d more</string>
    <string name="widget_just_now">Just now</string>
    <string name="widget_sos">SOS</string>
    <string name="widget_sos_description">Opens SOS. Nothing is sent until you hold the button.</string>
    <string name="widget_check_in">Check In</string>
    <string name="widget_check_in_description">Tell your circle where you are.</string>
    <string name="widget_pick_me_up">Pick Me Up</string>
    <string name="widget_pick_me_up_description">Ask your circle for a ride.</string>
</resources>
